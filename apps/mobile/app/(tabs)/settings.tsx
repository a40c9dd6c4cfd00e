import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';

export default function Route(): ReactNode {
  return <Screen tab title="Settings" />;
}
