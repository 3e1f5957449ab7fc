import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { spacing } from '../../styles';
import { TransferSheet } from './TransferSheet';

/** The user's farms that have other members, each with the offer to transfer it. */
export function SharedFarms({ farms, onTransferred }) {
  const { t } = useTranslation();
  const [selectedFarm, setSelectedFarm] = useState(null);

  function finishTransfer() {
    setSelectedFarm(null);
    onTransferred();
  }

  return (
    <Card>
      <SectionHeading title={t('account.delete.sharedFarmsTitle')} />
      <Text variant="bodySmall" color="textSecondary">
        {t('account.delete.sharedFarmsMessage')}
      </Text>
      {farms.map((farm) => (
        <View key={farm.id} style={styles.farm}>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{farm.name}</Text>
            <Text variant="secondary" color="textSecondary">
              {farm.members.map((member) => member.name).join(', ')}
            </Text>
          </View>
          <Button
            variant="secondary"
            size="small"
            label={t('account.delete.transfer')}
            aria-label={t('account.delete.transferFarm', { farm: farm.name })}
            onPress={() => setSelectedFarm(farm)}
          />
        </View>
      ))}
      {selectedFarm && (
        <TransferSheet
          farm={selectedFarm}
          onTransferred={finishTransfer}
          onClose={() => setSelectedFarm(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  farm: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
