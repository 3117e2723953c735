import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { OrderedLine } from '@/components/orders/ordered-line';
import { useRefusalReasons } from '@/components/orders/use-refusal-reasons';
import { PrivacyLine } from '@/components/shell/privacy-line';
import { ActionButton } from '@/components/ui/buttons';
import { EmptyBasket } from '@/components/ui/empty-basket';
import { FormField } from '@/components/ui/form-field';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/components/ui/tokens';
import { TotalRow } from '@/components/ui/total-row';
import { Txt } from '@/components/ui/txt';
import { useReviewedBasket } from '@/hooks/use-reviewed';
import { useOpenTab } from '@/hooks/use-routing';
import { correctedOrder } from '@/stores/order-book';
import { useShopper } from '@/stores/shopper';
import { ContactFields } from './contact-fields';
import { FulfilmentChoice } from './fulfilment-choice';
import { FORM_FIELDS, useOrderForm } from './use-order-form';

/** The rest are a tap away, in the basket. */
const LINES_SHOWN = 5;
const REASONS_SHOWN = 2;

const styles = StyleSheet.create({
  form: { gap: SPACE.m },
  waiting: { opacity: 0.6, pointerEvents: 'none' },
});

export function OrderFormPage() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { form, submit, sending, trouble } = useOrderForm();
  const current = useReviewedBasket();
  // The basket empties a moment before the confirmation opens; the form keeps showing what it sent.
  const [submitted, setSubmitted] = useState(current);
  const { lines, count, total, blocked, repriced } = sending ? submitted : current;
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

  const send = () => {
    setSubmitted(current);
    submit(lines);
  };
  const troubles = {
    refused: [t('checkout.refused'), ...reasons.slice(0, REASONS_SHOWN)].join('\n'),
    basket_changed: t('checkout.basket_changed'),
    not_stored: t('common.notStored'),
  };
  const problem = blocked ? t('basket.blocked') : trouble && troubles[trouble];
  const footer = (
    <>
      {problem ? <Note tone="bad" icon="alert-circle" text={problem} /> : <TotalRow count={count} total={total} />}
      {sending && (
        <Txt kind="caption" color="inkSecond" role="status">
          {t('checkout.wait')}
        </Txt>
      )}
      {blocked ? (
        <ActionButton look="soft" label={t('checkout.toBasket')} onPress={() => openTab('Basket')} />
      ) : (
        <ActionButton
          label={t(sending ? 'checkout.sending' : 'checkout.submit')}
          busy={sending}
          disabled={sentElsewhere}
          onPress={send}
        />
      )}
    </>
  );

  return (
    <Page title={t('checkout.title')} footer={footer} scrollRef={page}>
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
        <Section title={t('checkout.summary')}>
          {lines
            .filter((line, at) => at < LINES_SHOWN || line.fault)
            .map((line) => (
              <OrderedLine key={line.id} line={line} fault={line.fault ?? undefined} />
            ))}
          {lines.length > LINES_SHOWN && (
            <ActionButton
              look="plain"
              label={t('checkout.allLines', { count: lines.length })}
              onPress={() => openTab('Basket')}
            />
          )}
          {problem && <TotalRow count={count} total={total} />}
          <Txt kind="caption" color="inkFaint">
            {t('checkout.indicative')}
          </Txt>
        </Section>
      </View>
    </Page>
  );
}
