export { indexPeople } from "./people-index";
export { splitWords } from "./split-words";
