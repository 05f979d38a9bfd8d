import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Covers its earlier siblings briefly after it mounts, so that the second tap of a double tap
 * cannot press a control that the first tap revealed.
 */
export const DoubleTapGuard = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};
