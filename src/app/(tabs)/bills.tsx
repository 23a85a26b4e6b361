export { Bills as default } from '@/screens/bills/bills';
