import LiveTestBackground from './LiveTestBackground';
import SubmittedScreen from './SubmittedScreen';
import TestPlayerScreen from './TestPlayerScreen';
import WaitingRoomScreen from './WaitingRoomScreen';

export default {
  screens: [
    { name: 'WaitingRoom', component: WaitingRoomScreen, path: 'tests/:testId/waiting-room' },
    {
      name: 'TestPlayer',
      component: TestPlayerScreen,
      path: 'tests/:testId/player',
      // A horizontal swipe changes the question.
      options: { gestureEnabled: false, animation: 'fade' },
    },
    {
      name: 'Submitted',
      component: SubmittedScreen,
      path: 'tests/:testId/submitted',
      options: { animation: 'fade' },
    },
  ],
  Background: LiveTestBackground,
};
