.steps {
  display: flex;
  gap: 4px;
  margin-top: 16px;
  color: var(--text-secondary);
  font-size: 13px;
  text-align: center;
}

.steps li {
  flex: 1;
}

.steps li::before {
  content: '';
  display: block;
  height: 4px;
  margin-bottom: 8px;
  border-radius: 2px;
  background: var(--border);
}

.steps .reached::before {
  background: var(--pickup);
}

.steps [aria-current='true'] {
  color: var(--text);
  font-weight: 600;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 16px;
  background: var(--primary-muted);
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
}

.badge::before {
  content: '';
  width: 10px;
  height: 6px;
  border: solid;
  border-width: 0 0 2px 2px;
  transform: translateY(-1px) rotate(-45deg);
}

.vehicle {
  flex-wrap: wrap;
  gap: 8px 12px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--surface-muted);
}

.plate {
  display: flex;
  border: 2px solid var(--on-plate);
  border-radius: 8px;
  outline: 1px solid var(--plate);
  background: var(--plate);
  color: var(--on-plate);
  font-size: 22px;
  font-weight: 600;
  text-transform: uppercase;
}

.plate span {
  display: grid;
  place-content: center;
  padding: 4px 8px;
  text-align: center;
}

.plate .region {
  border-left: 2px solid;
  font-size: 15px;
  line-height: 1.1;
}

.plate .region::after {
  content: 'RUS';
  font-size: 9px;
}

.workers {
  justify-content: start;
  margin-top: 12px;
}

.avatar {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--text-secondary);
  color: var(--surface);
  font-weight: 600;
}

.stops li {
  position: relative;
  margin-top: 12px;
  padding-left: 28px;
}

.stops li::before {
  content: '';
  position: absolute;
  top: 4px;
  left: 0;
  width: 8px;
  height: 8px;
  border: 3px solid var(--dropoff);
  border-radius: 50%;
}

.stops li:first-child::before {
  border-color: var(--pickup);
}

.stops li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: 22px auto -12px 6px;
  width: 2px;
  background: var(--border);
}
