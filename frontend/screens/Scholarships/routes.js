import ScholarshipsScreen from './ScholarshipsScreen';

export default { screens: [{ name: 'Scholarships', component: ScholarshipsScreen, path: 'scholarships' }] };
