#messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 45vh;
  overflow-y: auto;
  list-style: none;
}
#messages li {
  align-self: flex-start;
  max-width: 80%;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--background);
}
#messages li.customer {
  align-self: flex-end;
  background: var(--primary-container);
}
#composer {
  display: flex;
  gap: 8px;
}
#composer [name='body'] {
  flex: 1;
}
