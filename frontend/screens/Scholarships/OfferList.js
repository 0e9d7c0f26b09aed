import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplyForScholarship, useScholarshipOffers } from '../../api/scholarships';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PagedList from '../../components/PagedList';
import Skeleton from '../../components/Skeleton';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../stores/toastStore';
import OfferCard from './OfferCard';

export default function OfferList({ exam, header, onBrowseTests }) {
  const { t } = useTranslation('scholarships');
  const offersQuery = useScholarshipOffers(exam);
  const application = useApplyForScholarship();
  const [selectedOffer, setSelectedOffer] = useState(null);

  function closeDialog() {
    setSelectedOffer(null);
    application.reset();
  }

  function submitApplication() {
    application.mutate(selectedOffer.id, {
      onSuccess() {
        playSuccessHaptic();
        showToast(t('apply.sent'));
        closeDialog();
      },
    });
  }

  return (
    <>
      <PagedList
        query={offersQuery}
        header={header}
        skeleton={<Skeleton cardCount={3} lineCount={4} />}
        renderItem={({ item }) => <OfferCard offer={item} onApply={() => setSelectedOffer(item)} />}
        empty={
          <EmptyPlaceholder
            icon="school"
            tone="insight"
            title={t('noOffers.title', { exam })}
            message={t('noOffers.message')}
            actionLabel={t('noOffers.action')}
            onAction={onBrowseTests}
          />
        }
      />
      <ConfirmDialog
        isOpen={selectedOffer !== null}
        icon="school"
        title={t('apply.title', { institution: selectedOffer?.institution })}
        message={t('apply.message')}
        confirmLabel={t('apply.confirm')}
        isLoading={application.isPending}
        error={application.error}
        onConfirm={submitApplication}
        onCancel={closeDialog}
      />
    </>
  );
}
