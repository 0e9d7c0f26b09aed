import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteSavedDestination } from '../../api/withdrawals';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ChoiceRow from '../../components/ChoiceRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import { spacing } from '../../theme/metrics';
import { describeDestination } from './descriptions';
import NewDestinationFields from './NewDestinationFields';
import { NEW_DESTINATION } from './withdrawalRules';

function describeSavedDestination(destination) {
  const description = describeDestination(destination);
  return {
    ...description,
    subtitle: [description.subtitle, destination.holderName].filter(Boolean).join(' · '),
  };
}

function SavedDestinationChoice({ destination, isSelected, onPress }) {
  const { t } = useTranslation('wallet');
  const { icon, title, subtitle } = describeSavedDestination(destination);
  const { lastFailure } = destination;
  const rowProps = { title, isSelected, onPress };
  if (!lastFailure) return <ChoiceRow {...rowProps} icon={icon} subtitle={subtitle} />;
  return (
    <>
      <ChoiceRow
        {...rowProps}
        icon="alert-circle"
        tone="warning"
        subtitle={`${subtitle}\n${t('destination.lastFailure.label')}`}
      />
      {isSelected && (
        <Notice
          tone="warning"
          message={t(`destination.lastFailure.${lastFailure.status}`, { reason: lastFailure.reason })}
        />
      )}
    </>
  );
}

function RemoveDestinationButton({ destination }) {
  const { t } = useTranslation('wallet');
  const deleteDestination = useDeleteSavedDestination();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, subtitle } = describeSavedDestination(destination);
  return (
    <>
      <ActionButton
        variant="text"
        isCompact
        icon="trash-outline"
        label={t('destination.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('destination.remove.title')}
        message={`${title} · ${subtitle}`}
        confirmLabel={t('destination.remove.confirm')}
        isLoading={deleteDestination.isPending}
        error={deleteDestination.error}
        onConfirm={() => deleteDestination.mutate(destination.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export default function DestinationPicker({ form, options }) {
  const { t } = useTranslation('wallet');
  const { savedDestinations } = options;
  const {
    field: { value: selectedId, onChange: selectDestination },
  } = useController({ control: form.control, name: 'destinationId' });
  const selectedDestination = savedDestinations.find(({ id }) => id === selectedId);
  const isSelectionRemoved = !selectedDestination && selectedId !== NEW_DESTINATION;

  useEffect(() => {
    if (isSelectionRemoved) selectDestination(NEW_DESTINATION);
  }, [isSelectionRemoved, selectDestination]);

  return (
    <>
      <AppText variant="label" color="foregroundTertiary" role="heading" style={styles.heading}>
        {t('destination.heading')}
      </AppText>
      {savedDestinations.map((destination) => (
        <SavedDestinationChoice
          key={destination.id}
          destination={destination}
          isSelected={destination === selectedDestination}
          onPress={() => selectDestination(destination.id)}
        />
      ))}
      {savedDestinations.length > 0 && (
        <ChoiceRow
          icon="add"
          title={t('destination.new')}
          isSelected={!selectedDestination}
          onPress={() => selectDestination(NEW_DESTINATION)}
        />
      )}
      {selectedDestination ? (
        <RemoveDestinationButton key={selectedId} destination={selectedDestination} />
      ) : (
        <NewDestinationFields form={form} options={options} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
