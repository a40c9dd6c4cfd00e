import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { PageColors } from './surfaces';
import { useModalTurn } from './use-modal-turn';
import { useScreenInFront } from './use-screen-in-front';
import { DefaultSubject } from './use-tap-guard';

export interface SheetProps extends SheetPanelProps {
  open: boolean;
  /** A sheet that is open on top of this one. */
  above?: ReactNode;
}

/** Where a component is: on a screen, in a sheet's content, or in its `above`. */
const SheetPlace = createContext<'screen' | 'inside' | 'above'>('screen');

/** A bottom sheet on a phone, and a centred dialog in a wide window. It closes with its screen. */
export function Sheet({ open, ...rest }: SheetProps): ReactNode {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ above, ...panelProps }: Omit<SheetProps, 'open'>): ReactNode {
  const navigation = use(NavigationContext);
  const close = useEffectEvent(() => panelProps.onClose());
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);
  const place = use(SheetPlace);
  const hasTurn = useModalTurn(useScreenInFront() && place === 'screen');
  if (place === 'screen' && !hasTurn) return null;

  const content = (
    <PageColors>
      <DefaultSubject value={undefined}>
        <SheetPlace value="inside">
          <SheetPanel {...panelProps} />
        </SheetPlace>
        <SheetPlace value="above">{above}</SheetPlace>
      </DefaultSubject>
    </PageColors>
  );
  // Closing two stacked modals at once can leave the lower one on iOS's screen, deaf to every tap.
  if (place === 'above' && Platform.OS === 'ios') {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panelProps.title}
      // In a browser the one above is a dialog of its own, beside this one.
      aria-hidden={Platform.OS === 'web' && Boolean(above)}
      onRequestClose={panelProps.onClose}
    >
      {content}
    </Modal>
  );
}
