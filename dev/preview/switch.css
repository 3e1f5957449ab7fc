.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 40px;
  cursor: pointer;
}
.switch input {
  appearance: none;
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  cursor: inherit;
  background: radial-gradient(circle, #fff 9px, transparent 9.5px) left / 24px no-repeat #a3b3af;
  transition: background 0.15s;
}
.switch input:checked {
  background-color: #0b5c55;
  background-position: right;
}
