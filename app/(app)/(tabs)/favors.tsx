export { FavorsScreen as default } from "@/components/favor/favors-screen";
