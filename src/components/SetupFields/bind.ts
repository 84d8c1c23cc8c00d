import type { SetupForm } from '../../core/forms/setupForm';
import type { SetupFormState } from '../../hooks/useSetupForm';

type TextKey = { [Key in keyof SetupForm]: string extends SetupForm[Key] ? Key : never }[keyof SetupForm];

/** The props that tie a text field to one entry of the form. */
export const bind = ({ form, errors, change }: SetupFormState, key: TextKey) => ({
  value: form[key],
  error: errors[key],
  onChangeText: (text: string) => change({ [key]: text }),
});

export const sheetChanger =
  ({ form, change }: SetupFormState) =>
  (changes: Partial<SetupForm['sheet']>) =>
    change({ sheet: { ...form.sheet, ...changes } });
