import { zodResolver } from "@hookform/resolvers/zod";
import { explainFailure, isRefusal, ministryOf, useStanding } from "@lambkin/api";
import { nowhere, specOf, type Draft, type Input, type RouteName } from "@lambkin/contract";
import { isEqual, pickBy } from "es-toolkit";
import { useRef, useState } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";
import type { TextInput } from "react-native";
import type { z } from "zod";

export interface Form<Typed extends FieldValues, Checked> {
  values: Typed;
  /** The props that tie a field to the form: `<TextField label="Name" {...form.field("name")} />`. */
  field: <Path extends FieldPath<Typed>>(
    path: Path,
  ) => {
    value: FieldPathValue<Typed, Path>;
    onChange: (value: FieldPathValue<Typed, Path> | null) => void;
    error: string | undefined;
    inputRef: (input: TextInput | null) => void;
  };
  /** Checks the form, then saves. Resolves to whether it did; if not, the reason shows and the text is kept. */
  submit: (save: (checked: Checked) => unknown) => Promise<boolean>;
  /** The fields that differ from how the form began. An update sends only these, so that edits merge. */
  changesIn: (checked: Checked) => Partial<Checked>;
  dirty: boolean;
  busy: boolean;
  /** Why the last save failed, where no one field is to blame. */
  failure: string | undefined;
}

export function useSchemaForm<Typed extends FieldValues, Checked extends FieldValues>(
  schema: z.ZodType<Checked, Typed>,
  start: NoInfer<Typed>,
): Form<Typed, Checked> {
  // The first values stand, even where the record changes underneath or `start` makes a new id each render.
  const [initial] = useState(start);
  const [failure, setFailure] = useState<string>();
  const inputs = useRef(new Map<string, TextInput | null>()).current;
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const { isSubmitted, isSubmitting } = form.formState;
  const values = form.watch();

  function showRefusal(error: unknown): void {
    const fields = Object.entries(isRefusal(error) ? (error.problem.fields ?? {}) : {}).filter(([path]) =>
      inputs.has(path),
    );
    for (const [path, message] of fields) form.setError(path as FieldPath<Typed>, { message });
    if (fields.length === 0) setFailure(explainFailure(error));
  }

  return {
    values,
    failure,
    dirty: !isEqual(values, initial),
    busy: isSubmitting,
    changesIn: (checked) =>
      pickBy(checked, (_value, key) => !isEqual(form.getValues()[key as string], initial[key as string])),

    field: (path) => {
      if (!inputs.has(path)) inputs.set(path, null);
      return {
        value: form.getValues(path),
        error: form.getFieldState(path, form.formState).error?.message,
        inputRef: (input) => void inputs.set(path, input),
        onChange: (value) => {
          form.setValue(path, value as FieldPathValue<Typed, typeof path>);
          setFailure(undefined);
          if (isSubmitted) void form.trigger();
        },
      };
    },

    submit: async (save) => {
      let saved = false;
      setFailure(undefined);
      await form.handleSubmit(
        async (checked) => {
          try {
            saved = (await save(checked)) !== false;
          } catch (error) {
            showRefusal(error);
          }
        },
        (found) => {
          const input = [...inputs].find(([path, typed]) => typed && get(found, path))?.[1];
          if (input) input.focus();
          else setFailure("Check the marked fields.");
        },
      )();
      return saved;
    },
  };
}

/** A form checked by the very schema that the server will use. */
export function useRouteForm<Name extends RouteName>(
  route: Name,
  start: Draft<Name>,
): Form<Draft<Name>, Input<Name>> {
  const place = ministryOf(useStanding().session) ?? nowhere;
  return useSchemaForm(specOf(route).input(place) as z.ZodType<Input<Name>, Draft<Name>>, start);
}
