#controls {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  color: #14161c;
}
#controls section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 18px;
  background: #fff;
}
#controls h2 {
  margin: 0;
  font: 12px Inter-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
  color: #5c6371;
}
#controls p {
  margin: 0;
}
#controls label,
#controls .row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
#controls select,
#controls input[type='file'] {
  width: 205px;
  font: 13px Inter-Regular;
}
#controls select {
  padding: 5px;
  border: 1px solid #c9ced8;
  border-radius: 8px;
  background: #fff;
}
#controls button {
  flex: 1;
  padding: 8px 10px;
  border: 0;
  border-radius: 16px;
  background: #e7ecff;
  color: #2b4fe0;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}
#controls [role='status']:not(:empty) {
  padding: 8px 16px;
  border-radius: 18px;
  background: #14161c;
  color: #fff;
}
