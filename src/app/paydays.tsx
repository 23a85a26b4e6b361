export { Paydays as default } from '@/screens/paydays/paydays';
