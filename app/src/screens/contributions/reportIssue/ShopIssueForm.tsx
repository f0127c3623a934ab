import {
  isCorrectionUnchanged,
  isReportTextRequired,
  SHOP_ISSUE_REASONS,
  type MenuItem,
  type ReportTarget,
  type ShopIssueReason,
  type ShopListing,
} from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { AppText } from '../../../components/display/AppText';
import { useScrollToLastField } from '../../../components/forms/useScrollToLastField';
import { Column } from '../../../components/layout/Column';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { useFormatters } from '../../../i18n/formatters';
import { FormIntro } from '../FormIntro';
import { ReportedShopCard } from '../ReportedShopCard';
import { CorrectionFields } from './CorrectionFields';
import { NoteField } from './NoteField';
import { RadioList } from './RadioList';
import { createCorrection, createPrefilledValues, shopIssueSchema, type ShopIssueValues } from './shopIssueValues';
import { useIssueReport } from './useIssueReport';

interface ShopIssueFormProps {
  header: ReactNode;
  /** A shop or one of its prices. */
  target: ReportTarget;
  initialIssue: ShopIssueReason | undefined;
  listing: ShopListing;
}

function selectTargetItems(menuItems: MenuItem[], target: ReportTarget): MenuItem[] {
  return target.kind === 'price' ? menuItems.filter(({ id }) => id === target.menuItemId) : menuItems;
}

export function ShopIssueForm({ header, target, initialIssue, listing }: ShopIssueFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const menuItems = selectTargetItems(listing.menuItems, target);
  const initialItem = menuItems.find(({ category }) => category === 'doner') ?? menuItems[0] ?? null;
  const form = useForm<ShopIssueValues>({
    resolver: yupResolver(shopIssueSchema),
    defaultValues: {
      ...createPrefilledValues(listing),
      issue: initialIssue,
      menuItem: initialItem,
      price: initialItem?.price ? formatAmount(initialItem.price.priceCents) : '',
    },
  });
  const { control, formState } = form;
  const { value: issue, onChange: setIssue } = useController({ control, name: 'issue' }).field;
  const position = useWatch({ control, name: 'position' });
  const [isChoosingIssue, setIsChoosingIssue] = useState(initialIssue === undefined);
  const scrollRef = useScrollToLastField(Boolean(formState.errors.text), formState.submitCount);
  // The map's rounding makes `position` dirty even if the pin has not moved.
  const hasInput = Object.keys(formState.dirtyFields).some((name) => name !== 'issue' && name !== 'position');
  const hasMovedPin = position !== null && !isCorrectionUnchanged({ kind: 'position', ...position }, listing);
  const { isPending, error, sendReport } = useIssueReport(hasInput || hasMovedPin);

  const submitForm = form.handleSubmit((values) => {
    const proposal = createCorrection(values);
    const isUnchanged = proposal !== null && isCorrectionUnchanged(proposal, listing);
    const correction = isUnchanged ? null : proposal;
    const { text } = values;

    if (text !== '' || !isReportTextRequired(issue, correction)) sendReport({ target, issue, text, correction });
    else if (isUnchanged) form.setError('root', { message: 'correction-unchanged' });
    else form.setError('text', { message: 'required' });
  });

  function selectIssue({ id }: { id: string }): void {
    setIssue(id);
    form.clearErrors();
    setIsChoosingIssue(false);
  }

  if (isChoosingIssue) {
    return (
      <Screen key="issues" header={header}>
        <ReportedShopCard shop={listing.shop} />
        <FormIntro title={t('contributions.report.shopTitle')} message={t('contributions.report.shopMessage')} />
        <RadioList
          options={SHOP_ISSUE_REASONS.map((id) => ({ id, title: t(`contributions.issues.${id}`) }))}
          selectedId={issue}
          onSelect={selectIssue}
        />
      </Screen>
    );
  }

  const changeButton = (
    <Column>
      <TextButton label={t('contributions.report.changeIssue')} onPress={() => setIsChoosingIssue(true)} />
    </Column>
  );
  const footer = (
    <>
      <ErrorBanner error={formState.errors.root?.message ?? formState.errors.intervals?.message ?? error} />
      <Button
        label={t('contributions.report.send')}
        isLoading={isPending}
        isDisabled={issue === 'position' && position === null}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <ReportedShopCard shop={listing.shop} />
      <Section title={t(`contributions.issues.${issue}`)} trailing={target.kind === 'shop' && changeButton}>
        <AppText variant="caption" color="textSecondary">
          {t(`contributions.hints.${issue}`)}
        </AppText>
      </Section>
      <FormProvider {...form}>
        <CorrectionFields issue={issue} listing={{ ...listing, menuItems }} />
        <NoteField isRequired={issue === 'other'} />
      </FormProvider>
    </Screen>
  );
}
