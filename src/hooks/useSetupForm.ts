import { useReducer, useState } from 'react';
import { useDialogs } from '../context/DialogsContext';
import type { FieldErrors } from '../core/forms/fields';
import { checkSetup, type SetupForm } from '../core/forms/setupForm';
import { setupReducer } from '../reducers/setupReducer';
import { useLeaveGuard } from './useLeaveGuard';

export interface SetupFormState {
  form: SetupForm;
  errors: FieldErrors;
  change(changes: Partial<SetupForm>): void;
}

/** Errors show from the first try to submit, and then clear as they are mended. */
export function useSetupForm(createForm: () => SetupForm) {
  const { notify } = useDialogs();
  const [initial] = useState(createForm);
  const [form, dispatch] = useReducer(setupReducer, initial);
  const [wasTried, setTried] = useState(false);
  const liftGuard = useLeaveGuard(form !== initial);
  const { value, errors } = checkSetup(form);

  function submit() {
    setTried(true);
    if (value) liftGuard();
    // The invalid field may be scrolled out of view, so the snackbar repeats its error.
    else notify(`Check the marked fields. ${Object.values(errors)[0]}`);
    return value;
  }

  const state: SetupFormState = {
    form,
    errors: wasTried ? errors : {},
    change: (changes) => dispatch({ type: 'changed', changes }),
  };
  return { state, dispatch, submit };
}
