body {
  margin: 0;
  background: #e3e7e6;
  color: #12211f;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
#page {
  display: flex;
  justify-content: safe center;
  gap: 28px;
  height: 100vh;
  padding: 0 20px;
}

main {
  display: flex;
  align-items: center;
  gap: 24px;
}
.device-frame {
  flex: none;
  border: 10px solid #101817;
  background: #101817;
  box-shadow: 0 18px 44px #0a3b3833;
}

aside {
  display: flex;
  flex: 0 1 264px;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  min-width: 220px;
  padding: 20px 0;
  overflow-y: auto;
}
section {
  padding: 14px 16px;
  border: 1px solid #d3dbd9;
  border-radius: 16px;
  background: #fff;
}

h1 {
  margin: 0 0 4px;
  color: #0a3b38;
  font:
    26px Inter-Bold,
    sans-serif;
}
h1 span {
  display: block;
  color: #52625f;
  font:
    14px/1.6 Inter-Regular,
    sans-serif;
}
h2 {
  margin: 0 0 4px;
  font:
    16px Inter-Bold,
    sans-serif;
}
p,
dl {
  margin: 4px 0 0;
}
p,
dt {
  color: #52625f;
  font-size: 13px;
  overflow-wrap: anywhere;
}
dt {
  margin-top: 8px;
}
dd {
  margin: 0;
  font-family: Inter-Medium, sans-serif;
  user-select: all;
}

article {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid #dce3e1;
}
summary {
  font-family: Inter-SemiBold, sans-serif;
  cursor: pointer;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
button {
  flex: 1;
  min-height: 36px;
  border: 0;
  border-radius: 10px;
  background: #ddefeb;
  color: #0b5c55;
  font:
    13px Inter-SemiBold,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}
button:hover {
  background: #c9e5df;
}
