import { zodResolver } from "@hookform/resolvers/zod";
import { lightFormat } from "date-fns";
import { useState } from "react";
import { type Control, useForm, type UseFormReturn } from "react-hook-form";
import {
  createPersonFormSchema,
  getPersonFormValues,
  type PersonFields,
  type PersonFormValues,
} from "@/domain/person-form";
import type { Draft, Person } from "@/domain/records";

export type PersonFormControl = Control<PersonFormValues, unknown, PersonFields>;

export function usePersonForm(person: Partial<Draft<Person>>): UseFormReturn<PersonFormValues, unknown, PersonFields> {
  const [schema] = useState(() => createPersonFormSchema(lightFormat(new Date(), "yyyy-MM-dd")));
  return useForm({ defaultValues: getPersonFormValues(person), resolver: zodResolver(schema) });
}
