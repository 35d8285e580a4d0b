export * from "./legs";
export * from "./order-stops";
