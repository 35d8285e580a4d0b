@import "tailwindcss" source(none);
@import "uniwind";

@source "./app";
@source "./components";
@source "./services/device/phone";

@theme {
  /* Spacing is fixed and type is relative, so only text follows the system's text size. */
  --spacing: 4px;
  --text-xs: 0.6875rem;
  --text-xs--line-height: calc(14 / 11);
  --text-sm: 0.8125rem;
  --text-sm--line-height: calc(18 / 13);
  --text-base: 0.9375rem;
  --text-base--line-height: calc(20 / 15);
  --text-lg: 1.0625rem;
  --text-lg--line-height: calc(22 / 17);
  --text-xl: 1.375rem;
  --text-xl--line-height: calc(28 / 22);
  --text-2xl: 1.75rem;
  --text-2xl--line-height: calc(34 / 28);
  --text-3xl: 2.125rem;
  --text-3xl--line-height: calc(41 / 34);
  --text-4xl: 3.25rem;
  --text-4xl--line-height: calc(58 / 52);
  --radius-lg: 12px;
  --radius-xl: 16px;
  --radius-2xl: 20px;
  --radius-3xl: 28px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f5f2ed;
      --color-card: #ffffff;
      --color-border: #ddd7ce;
      --color-fill: #ebe6de;
      --color-foreground: #1c1917;
      --color-muted: #5f5952;
      --color-accent: #944d00;
      --color-accent-soft: #f3e4d0;
      --color-on-accent: #ffffff;
      --color-success: #2f6b3c;
      --color-success-soft: #dfecdf;
      --color-danger: #b3261e;
      --color-danger-soft: #f8e3df;
      --color-map-ground: #e4eadb;
      --color-location: #1a6fe8;
    }

    @variant dark {
      --color-background: #0e0d0c;
      --color-card: #1d1b19;
      --color-border: #34312d;
      --color-fill: #302d29;
      --color-foreground: #f7f4ef;
      --color-muted: #aaa49b;
      --color-accent: #f5a93b;
      --color-accent-soft: #3b2d18;
      --color-on-accent: #1c1204;
      --color-success: #7fc48d;
      --color-success-soft: #1f3023;
      --color-danger: #ff8a80;
      --color-danger-soft: #3a211e;
      --color-map-ground: #151a15;
      --color-location: #3d8bfd;
    }
  }
}
