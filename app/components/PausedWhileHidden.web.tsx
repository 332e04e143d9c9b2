import { Suspense, use, useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type PausedWhileHiddenProps = PropsWithChildren<{ isShown: boolean }>;

const NEVER = new Promise<never>(() => {});

const Gate = ({ isShown, children }: PausedWhileHiddenProps): ReactNode => (isShown ? children : use(NEVER));

/** In a browser a covered screen has no layout. A FlashList there would measure its rows as 0 high, and draw every one of them. */
export function PausedWhileHidden({ isShown, children }: PausedWhileHiddenProps): ReactElement {
  const frame = useRef<View>(null);
  const wasHidden = useRef(false);

  useEffect(() => {
    // A scroll that ended while the list was hidden has told it that it is at the top.
    const parts = isShown && wasHidden.current ? (frame.current as unknown as Element).querySelectorAll('*') : [];
    for (const part of parts) if (part.scrollTop > 0) part.dispatchEvent(new Event('scroll'));
    wasHidden.current = !isShown;
  }, [isShown]);

  return (
    <View ref={frame} style={styles.frame}>
      <Suspense>
        <Gate isShown={isShown}>{children}</Gate>
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
