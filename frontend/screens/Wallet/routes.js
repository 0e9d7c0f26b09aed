import StatementsScreen from './StatementsScreen';
import TransactionScreen from './TransactionScreen';
import WalletScreen from './WalletScreen';
import WithdrawalDetailScreen from './WithdrawalDetailScreen';
import WithdrawScreen from './WithdrawScreen';

export default {
  screens: [
    { name: 'Wallet', component: WalletScreen, path: 'wallet' },
    { name: 'WalletTransaction', component: TransactionScreen, path: 'wallet/transactions/:transactionId' },
    { name: 'WalletStatements', component: StatementsScreen, path: 'wallet/statements' },
    { name: 'Withdraw', component: WithdrawScreen, path: 'wallet/withdraw' },
    { name: 'WithdrawalDetail', component: WithdrawalDetailScreen, path: 'withdrawals/:withdrawalId' },
  ],
};
