import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBackHandler } from '../../components/overlays/useBackHandler';
import type { StackScreenProps } from '../../routes';
import { CounterCard } from './CounterCard';
import { OrderForm } from './OrderForm';

export function OrderCardScreen({ route }: StackScreenProps<'OrderCard'>): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'form' | 'card'>('form');
  useBackHandler(mode === 'card', () => setMode('form'));

  const footer =
    mode === 'form' ? (
      <Button label={t('order.show')} onPress={() => setMode('card')} />
    ) : (
      <Button label={t('order.edit')} variant="secondary" onPress={() => setMode('form')} />
    );

  // The key resets the scroll position when the mode changes.
  return (
    <Screen key={mode} header={<StackHeader title={t('order.title')} />} footer={footer}>
      {mode === 'form' ? <OrderForm shopId={route.params.shopId} /> : <CounterCard />}
    </Screen>
  );
}
