export { Activity as default } from '@/screens/activity/activity';
