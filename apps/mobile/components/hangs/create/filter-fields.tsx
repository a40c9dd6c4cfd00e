import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import type { HangDraft } from '@/lib/hang-draft';
import { space } from '@/theme';
import { useTextScale } from '@/theme/text-scale';

export function FilterFields({ control }: { control: Control<HangDraft> }): ReactNode {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const isWoman = useMe().profile?.gender === 'woman';
  const sameAirline = useController({ control, name: 'sameAirline' }).field;
  const womenOnly = useController({ control, name: 'womenOnly' }).field;
  return (
    <Card rows>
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
      <Column gap="sm" style={styles.ages}>
        <Text preset="strong">{t('hangs.form.ages')}</Text>
        <Row wrap style={styles.bounds}>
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
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  ages: { paddingVertical: space.md },
  bounds: { alignItems: 'flex-start' },
});
