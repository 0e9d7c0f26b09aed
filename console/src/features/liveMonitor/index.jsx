import LiveMonitorTab from './LiveMonitorTab';

export default {
  testTabs: [{ path: 'live', label: 'Live monitor', Component: LiveMonitorTab, role: 'editor' }],
};
