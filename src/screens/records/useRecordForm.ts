import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import pickBy from 'lodash/pickBy';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useRuntime';
import { createInputRegistry } from './inputRegistry';

interface RecordFormOptions<Values, Fields> {
  schema: z.ZodType<Fields, Values>;
  /** Read once, so that a sync does not replace what the user is typing. */
  initialValues: Values;
  /** `changedFields` are those that the user edited. If it throws, a toast says why and the form stays open. */
  saveFields(fields: Fields, changedFields: Partial<Fields>): void;
  /** True if the screen ends by itself after a save. Otherwise the form goes back. */
  staysOpen?: boolean;
}

/** A form that validates on submit and from then on with each change, and asks before it discards changes. */
export function useRecordForm<Values extends Record<string, unknown>, Fields extends object>(
  options: RecordFormOptions<Values, Fields>,
) {
  const { schema, saveFields, staysOpen } = options;
  const { language } = useTranslation().i18n;
  const { haptics } = useServices();
  const showError = useErrorToast();
  const [initialValues] = useState(options.initialValues);
  const [inputs] = useState(createInputRegistry);
  // A second press before the screen has closed must not create a second record.
  const isSaved = useRef(false);

  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    canSubmitWhenInvalid: true,
    onSubmitInvalid({ value }) {
      const invalidNames = schema.safeParse(value).error?.issues.map(({ path }) => path[0]) ?? [];
      haptics.playFeedback('error');
      inputs.focusFirstInput((name) => invalidNames.includes(name));
    },
    onSubmit({ value }) {
      if (isSaved.current) return;
      const fields = schema.parse(value);
      try {
        saveFields(
          fields,
          pickBy(fields, (_, name) => value[name] !== initialValues[name]),
        );
      } catch (error) {
        showError(error);
        return;
      }
      isSaved.current = true;
      haptics.playFeedback('success');
      if (!staysOpen) guard.leaveScreen();
    },
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const guard = useLeaveGuard(hasChanges && !staysOpen);

  // The stored messages are translated, so a language change has to produce them again.
  useEffect(() => {
    if (form.state.submissionAttempts > 0) void form.validate('change');
  }, [form, language]);

  return { form, inputs, guard };
}
