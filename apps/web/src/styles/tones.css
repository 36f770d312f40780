/* A tone colours text, and names the wash that a tile, tag or banner puts behind it. */
.green {
  --wash: var(--green-wash);
  color: var(--green-text);
}

.amber {
  --wash: var(--amber-wash);
  color: var(--amber-text);
}

.red {
  --wash: var(--red-wash);
  color: var(--red-text);
}

.quiet {
  color: var(--second-text);
}

.solid {
  background: var(--fill, var(--solid));
  color: var(--on-solid);
}
