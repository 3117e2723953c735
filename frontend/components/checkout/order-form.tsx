import { correctedOrder } from '@doors/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRefusalReasons } from '@/components/orders/use-refusal-reasons';
import { PrivacyLine } from '@/components/shell/privacy-line';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { EmptyBasket } from '@/components/ui/empty-basket';
import { FormField } from '@/components/ui/form-field';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { useIsWide } from '@/components/ui/layout';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { GUTTER, RADIUS, SPACE } from '@/components/ui/tokens';
import { TotalBar } from '@/components/ui/total-bar';
import { Txt } from '@/components/ui/txt';
import { useOpenTab } from '@/hooks/use-routing';
import { useShopper } from '@/stores/shopper';
import { ContactFields } from './contact-fields';
import { FulfilmentChoice } from './fulfilment-choice';
import { OrderSummary } from './order-summary';
import { useCheckout } from './use-checkout';
import { FORM_FIELDS } from './use-order-form';

const REASONS_SHOWN = 2;

const styles = StyleSheet.create({
  form: { gap: SPACE.m },
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  main: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  aside: { width: '45%', gap: SPACE.m, paddingTop: SPACE.xs, paddingRight: GUTTER, paddingBottom: GUTTER },
  summary: { flexGrow: 0, borderRadius: RADIUS.l },
  waiting: { opacity: 0.6, pointerEvents: 'none' },
});

export function OrderFormPage() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const { form, basket, sending, trouble, submit } = useCheckout();
  const { lines, total, wasTotal, blocked, repriced } = basket;
  const sentElsewhere = useShopper((shopper) => shopper.lockedTo !== null) && !sending;
  const reasons = useRefusalReasons(useShopper(correctedOrder), FORM_FIELDS);
  const page = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  /** Stops short, so that the part's label shows too. */
  const scrollTo = (part: View) =>
    fields.current && part.measureLayout(fields.current, (_, top) => page.current?.scrollTo({ y: top - SPACE.huge }));

  if (lines.length === 0) {
    return (
      <Page title={t('checkout.title')}>
        <EmptyBasket />
      </Page>
    );
  }

  const troubles = {
    refused: [t('checkout.refused'), ...reasons.slice(0, REASONS_SHOWN)].join('\n'),
    repriced: t('checkout.repriced'),
    basket_changed: t('checkout.basket_changed'),
    not_stored: t('common.notStored'),
  };
  const problem = blocked ? t('basket.blocked') : trouble && troubles[trouble];
  const footer = (
    <>
      {problem ? <Note tone="bad" icon="alert-circle" text={problem} /> : null}
      {sending && (
        <Txt kind="caption" color="inkSecond" role="status">
          {t('checkout.wait')}
        </Txt>
      )}
      <TotalBar total={total} wasTotal={wasTotal}>
        {blocked ? (
          <ActionButton look="soft" label={t('checkout.toBasket')} onPress={() => openTab('Basket')} />
        ) : (
          <ActionButton
            label={t(sending ? 'checkout.sending' : 'checkout.submit')}
            busy={sending}
            disabled={sentElsewhere}
            onPress={submit}
          />
        )}
      </TotalBar>
    </>
  );
  const summary = <OrderSummary lines={lines} />;
  const questions = (
    <View ref={fields} style={[styles.form, sending && styles.waiting]}>
      {repriced && <Note text={t('basket.notes.repriced')} />}
      <Section title={t('checkout.contact')}>
        <ContactFields control={form.control} focus={form.setFocus} />
        <PrivacyLine />
      </Section>
      <Section title={t('checkout.receiving')}>
        <FulfilmentChoice control={form.control} scrollTo={scrollTo} />
        <FormField
          multiline
          control={form.control}
          name="comment"
          label={t('checkout.commentOptional')}
          placeholder={t('checkout.commentExample')}
        />
      </Section>
      {!isWide && summary}
    </View>
  );

  if (!isWide) {
    return (
      <Page title={t('checkout.title')} footer={footer} scrollRef={page}>
        {questions}
      </Page>
    );
  }
  return (
    <Page wide title={t('checkout.title')} scroll={false}>
      <View style={styles.panes}>
        <FormScrollView ref={page} style={styles.fill} contentContainerStyle={styles.main}>
          {questions}
        </FormScrollView>
        <View style={styles.aside}>
          <ScrollView tabIndex={0} style={styles.summary}>
            {summary}
          </ScrollView>
          <Card>{footer}</Card>
        </View>
      </View>
    </Page>
  );
}
