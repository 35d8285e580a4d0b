export { getRouteLengthM, insertStop } from "./legs";
export { orderStops } from "./order-stops";
