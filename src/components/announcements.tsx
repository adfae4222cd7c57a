// React Native has no live regions on iOS, and none on a Text on Android, so changes are announced explicitly.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

/** Has the screen reader say `text` when it differs from the previous one. The first is silent unless `isAlert`. */
export function useAnnouncement(text: string, isAlert = false): void {
  const previousText = useRef(isAlert ? '' : text);
  useEffect(() => {
    if (text !== previousText.current && text !== '') AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}

type AnnouncedTextProps = Omit<TextProps, 'children'> & { children: string };

/** A value that is announced when it changes. */
export function LiveText(props: AnnouncedTextProps) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}

/** An error that is announced when it appears. */
export function ErrorText(props: AnnouncedTextProps) {
  useAnnouncement(props.children, true);
  return <Text role="alert" variant="caption" color="danger" {...props} />;
}
