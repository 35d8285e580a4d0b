export { UpdatesScreen as default } from "@/components/favor/updates-screen";
