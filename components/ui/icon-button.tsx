import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { mergeClassNames } from "@/utils/class-names";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";
import { PressTarget, type PressTargetProps } from "./press-target";

const ICON_COLORS = { card: "foreground", primary: "on-accent", plain: "muted" } as const;

const getIconButtonClasses = cva("items-center justify-center rounded-full", {
  variants: {
    variant: { card: "bg-card", primary: "bg-accent", plain: "" },
    size: { regular: "size-11", large: "size-14" },
  },
});

interface IconButtonProps extends PressTargetProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  size?: "regular" | "large";
}

export function IconButton({
  icon,
  label,
  variant = "card",
  size = "regular",
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <PressTarget
      aria-label={label}
      className={mergeClassNames(getIconButtonClasses({ variant, size }), props.disabled && "opacity-40", className)}
      {...props}
    >
      <Icon name={icon} size={size === "large" ? 28 : 22} color={ICON_COLORS[variant]} />
    </PressTarget>
  );
}
