import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/utils/class-names";
import { AppText } from "./app-text";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClassNames("overflow-hidden rounded-2xl bg-card", className)} {...props} />;
}

/** A card with a separator between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives the rows of a virtualized list the appearance of a `RowGroup`. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactElement {
  const edgeClasses = [isFirst ? "rounded-t-2xl" : "border-t border-border", isLast && "rounded-b-2xl"];
  return <View className={mergeClassNames("overflow-hidden bg-card", edgeClasses)}>{children}</View>;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={2} variant="footnote" color="muted" className="px-1 font-semibold uppercase">
        {title}
      </AppText>
      {children}
    </View>
  );
}
