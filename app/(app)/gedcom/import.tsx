export { GedcomImportScreen as default } from "@/components/gedcom/gedcom-import-screen";
