export { PeopleScreen as default } from "@/components/person/people-screen";
