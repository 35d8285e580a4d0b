export { GravesScreen as default } from "@/components/grave/graves-screen";
