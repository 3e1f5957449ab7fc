import { useEffect, useState } from 'react';
import { getDeviceWindow } from './devices';

const POLL_INTERVAL_MS = 1500;

function useMessages() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    // A failed request means that the dev server has stopped, and its messages are gone with it.
    const loadMessages = () =>
      fetch('/dev/messages')
        .then((response) => response.json())
        .then(setMessages, () => setMessages([]));
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

export function Mailbox({ devices }) {
  const messages = useMessages();
  return (
    <section aria-label="Mailbox">
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Invitations and password resets arrive here.</p>}
      {messages.toReversed().map((message) => (
        <Message key={message.id} message={message} devices={devices} />
      ))}
    </section>
  );
}

function Message({ message, devices }) {
  return (
    <article aria-label={`Message to ${message.to}`}>
      <details>
        <summary>{message.subject}</summary>
        <pre>{message.text}</pre>
      </details>
      <p>To {message.to}</p>
      {message.link && (
        <div className="actions">
          {devices.map((device) => (
            <button
              key={device.id}
              onClick={() => getDeviceWindow(device).device.openLink(message.link)}
            >
              Open on {device.name}
            </button>
          ))}
        </div>
      )}
    </article>
  );
}
