import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getNextKeyProps } from '../../components/FormTextField';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAsyncAction } from './useAsyncAction';

/**
 * A form whose `onSubmit(values)` calls the server. An API error whose code is a key of
 * `fieldsByErrorCode` appears beside that field; any other failure becomes `errorMessage`.
 * `onSuccess(values)` is for navigation, and is skipped if the user has left the screen meanwhile.
 */
export function useApiForm({ defaultValues, onSubmit, onSuccess, fieldsByErrorCode = {} }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues });

  const submission = useAsyncAction(async (values) => {
    try {
      await onSubmit(values);
      if (navigation.isFocused()) onSuccess?.(values);
    } catch (error) {
      const name = fieldsByErrorCode[error.code];
      if (name === undefined) throw error;
      const fieldError = { type: error.code, message: getErrorMessage(t, error) };
      form.setError(name, fieldError, { shouldFocus: true });
    }
  });

  function submit() {
    form.handleSubmit(submission.run)();
  }

  /** Returns props for the field `name`, whose return key moves to `nextName` or else submits. */
  function getFieldProps(name, nextName) {
    const returnKeyProps = nextName
      ? getNextKeyProps(form.setFocus, nextName)
      : { returnKeyType: 'go', onSubmitEditing: submit };
    return { control: form.control, name, ...returnKeyProps };
  }

  return {
    ...form,
    getFieldProps,
    submit,
    isSubmitting: submission.isRunning,
    errorMessage: submission.errorMessage,
  };
}
