import { useTranslation } from 'react-i18next';

import { useShareStatement, useWalletStatements } from '../../api/wallet';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import ErrorNotice from '../../components/ErrorNotice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { formatFinancialYear } from '../../utils/financialYears';
import { formatRupees, formatSignedRupees } from '../../utils/numbers';

function StatementCard({ statement }) {
  const { t, i18n } = useTranslation('wallet');
  const shareStatement = useShareStatement();
  const { financialYear, prizesInr } = statement;
  const yearLabel = formatFinancialYear(financialYear);
  return (
    <ContentCard title={t('statements.year', { year: yearLabel })}>
      <DetailRow label={t('statements.opening')} value={formatRupees(statement.openingBalanceInr)} />
      <DetailRow
        label={t('categories.prizes')}
        value={formatSignedRupees(prizesInr)}
        color={prizesInr > 0 ? 'success' : undefined}
      />
      <DetailRow label={t('categories.fees')} value={formatSignedRupees(statement.feesInr)} />
      <DetailRow label={t('categories.withdrawals')} value={formatSignedRupees(statement.withdrawalsInr)} />
      <Divider />
      <DetailRow label={t('statements.closing')} value={formatRupees(statement.closingBalanceInr)} />
      <ErrorNotice error={shareStatement.error} />
      <ActionButton
        variant="secondary"
        icon="share-outline"
        label={t('statements.share')}
        isLoading={shareStatement.isPending}
        onPress={() =>
          shareStatement.mutate({
            financialYear,
            language: i18n.language,
            fileStem: `kasauti-statement-${yearLabel}`,
          })
        }
      />
    </ContentCard>
  );
}

export default function StatementsScreen() {
  const { t } = useTranslation('wallet');
  const statementsQuery = useWalletStatements();
  return (
    <Screen title={t('statements.title')}>
      <ScrollBody query={statementsQuery}>
        <AppText color="foregroundSecondary">{t('statements.introduction')}</AppText>
        <QueryContent query={statementsQuery} skeleton={<Skeleton cardCount={1} lineCount={5} />}>
          {(statements) =>
            statements.map((statement) => (
              <StatementCard key={statement.financialYear} statement={statement} />
            ))
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
