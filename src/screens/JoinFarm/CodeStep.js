import { observer } from 'mobx-react-lite';
import queryString from 'query-string';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../hooks/useApiForm';
import { useFarmStore } from '../hooks/useFarmStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { ApiFormScreen } from '../common/ApiFormScreen';
import { CodeField } from '../common/CodeField';
import { SignInAgainBanner } from '../common/SignInAgainBanner';

/** Some mail apps do not open the link, so people paste the whole of it. */
function parseCode(text) {
  return queryString.parseUrl(text.trim()).query.code ?? text.trim();
}

export const CodeStep = observer(function CodeStep({ linkCode, onPreviewed }) {
  const { t } = useTranslation();
  const farmStore = useFarmStore();
  const { isOnline } = useWorkspace().connectivityStore;

  async function previewInvite({ code }) {
    try {
      onPreviewed(await farmStore.previewInvite(parseCode(code)));
    } catch (error) {
      // The general text for this code addresses an owner.
      if (error.code !== 'already_member') throw error;
      form.setError('code', { type: error.code, message: t('farms.join.alreadyMember') });
    }
  }

  const form = useApiForm({
    defaultValues: { code: linkCode ?? '' },
    onSubmit: previewInvite,
    fieldsByErrorCode: { invalid_code: 'code' },
  });

  const submitCode = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (linkCode && isOnline) submitCode();
  }, [linkCode, isOnline]);

  return (
    <ApiFormScreen
      title={t('farms.join.title')}
      introduction={t('farms.join.introduction')}
      form={form}
      submitButton={{ label: t('farms.join.continue') }}
    >
      <SignInAgainBanner />
      <CodeField
        {...form.getFieldProps('code')}
        label={t('farms.join.code')}
        hint={t('farms.join.codeHint')}
      />
    </ApiFormScreen>
  );
});
