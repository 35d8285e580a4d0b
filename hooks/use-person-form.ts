import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm, type UseFormReturn } from "react-hook-form";
import {
  createPersonFormSchema,
  getPersonFormValues,
  type PersonFields,
  type PersonFormValues,
} from "@/domain/person-form";
import type { Draft, Person } from "@/domain/records";
import { useToday } from "./use-today";

export type PersonFormControl = Control<PersonFormValues, unknown, PersonFields>;

export function usePersonForm(person: Partial<Draft<Person>>): UseFormReturn<PersonFormValues, unknown, PersonFields> {
  const schema = createPersonFormSchema(useToday());
  return useForm({ defaultValues: getPersonFormValues(person), resolver: zodResolver(schema) });
}
