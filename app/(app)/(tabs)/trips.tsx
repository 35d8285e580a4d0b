export { TripsScreen as default } from "@/components/trip/trips-screen";
