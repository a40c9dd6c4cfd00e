import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/stores/toasts';
import { ContentSamples } from './content-samples';
import { ControlSamples } from './control-samples';

/** Every primitive, for developers. Members never see it, so its words are not translated. */
export default function Gallery(): ReactNode {
  return (
    <Screen
      title="Gallery"
      action={<IconButton icon="more" label="More" onPress={() => showToast('More')} />}
    >
      <ControlSamples />
      <ContentSamples />
    </Screen>
  );
}
