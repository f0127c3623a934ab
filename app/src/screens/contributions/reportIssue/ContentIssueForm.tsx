import { CONTENT_ISSUE_REASONS, reportIssueSchema, type ReportTarget } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { Field } from '../../../components/forms/Field';
import { useScrollToLastField } from '../../../components/forms/useScrollToLastField';
import { Screen } from '../../../components/layout/Screen';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { useStackNavigation } from '../../../routes';
import { FormIntro } from '../FormIntro';
import { NoteField } from './NoteField';
import { RadioList } from './RadioList';
import { useIssueReport } from './useIssueReport';

const formSchema = reportIssueSchema.omit(['id']);

export function ContentIssueForm({ header, target }: { header: ReactNode; target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues: { target, text: '', correction: null } });
  const issue = useController({ control: form.control, name: 'issue' });
  const scrollRef = useScrollToLastField(Boolean(form.formState.errors.text), form.formState.submitCount);
  const { isPending, error, sendReport } = useIssueReport(form.formState.dirtyFields.text === true);

  const footer = (
    <>
      <ErrorBanner error={issue.fieldState.error?.message ?? error} />
      <Button label={t('contributions.report.send')} isLoading={isPending} onPress={form.handleSubmit(sendReport)} />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <FormIntro title={t('contributions.report.contentTitle')} message={t('contributions.report.contentMessage')} />
      <Field label={t(`contributions.targets.${target.kind}`)}>
        <RadioList
          options={CONTENT_ISSUE_REASONS.map((id) => ({ id, title: t(`contributions.issues.${id}`) }))}
          selectedId={issue.field.value}
          onSelect={({ id }) => issue.field.onChange(id)}
        />
      </Field>
      <FormProvider {...form}>
        <NoteField isRequired={issue.field.value === 'other'} />
      </FormProvider>
      <TextButton
        label={t('auth.account.communityRules')}
        onPress={() => navigation.navigate('Legal', { page: 'communityRules' })}
      />
    </Screen>
  );
}
