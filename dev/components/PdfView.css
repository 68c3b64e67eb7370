.pdf-view {
  flex: 1 1 0;
  min-height: 0;
  padding: 12px 16px 0;
  outline: none;
  overflow-y: auto;
}

.pdf-view img {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  box-shadow: 0 1px 6px rgb(0 0 0 / 18%);
}
