export { Forecast as default } from '@/screens/forecast/forecast';
