import { useEffect, useImperativeHandle, useRef } from 'react';

const FILL = { flex: 1, width: '100%', border: 0 };

export function PageFrame({ ref, page, label, onReport }) {
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({
    send: (command) => frame.current?.contentWindow?.postMessage(command, window.origin),
  }));

  useEffect(() => {
    const receive = ({ source, data }) => source === frame.current?.contentWindow && onReport(data);
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onReport]);

  return <iframe ref={frame} src={page.uri} title={label} style={FILL} />;
}
