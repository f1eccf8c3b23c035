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
#messages :is(img, video, audio) {
  display: block;
  max-width: 100%;
  border-radius: 10px;
}
#messages :is(img, video) {
  height: 180px;
  object-fit: cover;
}
#extras {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
#extras label {
  width: 100%;
}
#extras input {
  padding: 8px;
}
#extras button {
  background: var(--primary-container);
  color: var(--primary);
}
