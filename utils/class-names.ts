import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins conditional class names. Of two conflicting utilities, the later one wins. */
export const mergeClassNames = (...classNames: ClassValue[]): string => twMerge(clsx(...classNames));
