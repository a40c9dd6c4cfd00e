import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { Divider, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMe } from '@/hooks/account';
import type { HangDraft } from '@/lib/hang-draft';
import { describeFilters } from '@/lib/hang-words';
import { space } from '@/theme';
import { useTextScale } from '@/theme/text-scale';

interface FilterFieldsProps {
  control: Control<HangDraft>;
  /** They have been laid out, probably below the screen's edge. */
  onUnfolded(): void;
}

/** Folded away behind a line that always says what is set. */
export function FilterFields({ control, onUnfolded }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const isWoman = useMe().profile?.gender === 'woman';
  const sameAirline = useController({ control, name: 'sameAirline' }).field;
  const womenOnly = useController({ control, name: 'womenOnly' }).field;
  const [ageMin, ageMax] = useWatch({ control, name: ['ageMin', 'ageMax'] });
  const { errors } = useFormState({ control });
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && (errors.ageMin ?? errors.ageMax)) setOpen(true);
  const chosen = describeFilters({
    sameAirline: sameAirline.value,
    womenOnly: womenOnly.value,
    ageMin,
    ageMax,
  });
  return (
    <Card rows>
      <ItemRow
        icon="filter"
        title={t('hangs.form.filters')}
        subtitle={chosen.map(({ label }) => label).join(' · ') || t('hangs.form.anyone')}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevronUp' : 'chevronDown'} color="faint" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View onLayout={onUnfolded}>
          <Divider />
          <SwitchRow
            title={t('hangs.filters.sameAirline')}
            subtitle={t('hangs.form.sameAirlineHint')}
            value={sameAirline.value}
            onChange={sameAirline.onChange}
          />
          <SwitchRow
            title={t('hangs.filters.womenOnly')}
            subtitle={t(isWoman ? 'hangs.form.womenOnlyHint' : 'hangs.form.womenOnlyRefused')}
            disabled={!isWoman && !womenOnly.value}
            value={womenOnly.value}
            onChange={womenOnly.onChange}
          />
          <Row wrap gap="md" style={styles.ages}>
            {(['ageMin', 'ageMax'] as const).map((name) => (
              <FormTextField
                key={name}
                control={control}
                name={name}
                label={t(`hangs.form.${name}`)}
                placeholder={t('hangs.form.anyAge')}
                inputMode="numeric"
                fieldStyle={{ flexGrow: 1, flexBasis: 110 * textScale }}
              />
            ))}
          </Row>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ages: { alignItems: 'flex-start', paddingVertical: space.md },
});
