// React Native's Modal, with iOS's rule: one at a time, and none opens as another closes. A phone breaks silently.
import { useLayoutEffect } from "react";

const Modal = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal").default;
let count = 0;

export default function OneModal(props) {
  const { visible = true } = props;
  useLayoutEffect(() => {
    if (!visible) return undefined;
    if (count > 0) throw new Error("iOS cannot show a dialog while another is up or closing");
    count++;
    return () => void Promise.resolve().then(() => count--);
  }, [visible]);
  return <Modal {...props} />;
}
