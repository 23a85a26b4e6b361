import { Redirect } from 'expo-router';

export default function Scan() {
  return <Redirect href="/bill/new" />;
}
