import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { mergeClassNames } from "@/utils/class-names";

const getTextClasses = cva("", {
  variants: {
    variant: {
      display: "text-4xl font-bold",
      largeTitle: "text-3xl font-bold",
      title: "text-2xl font-bold",
      subtitle: "text-xl font-bold",
      headline: "text-lg font-semibold",
      body: "text-lg",
      label: "text-base font-semibold",
      detail: "text-base",
      footnote: "text-sm",
      caption: "text-xs font-medium",
    },
    color: {
      foreground: "text-foreground",
      background: "text-background",
      muted: "text-muted",
      accent: "text-accent",
      "on-accent": "text-on-accent",
      success: "text-success",
      danger: "text-danger",
    },
  },
  defaultVariants: { variant: "body", color: "foreground" },
});

export type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;
export type TextColor = NonNullable<AppTextProps["color"]>;

export function AppText({ variant, color, className, ...props }: AppTextProps): ReactElement {
  return <Text className={mergeClassNames(getTextClasses({ variant, color }), className)} {...props} />;
}
