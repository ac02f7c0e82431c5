{# Mail clients need tables and inline styles. The style element adds only dark mode. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page, .panel { background: #1A1A1A !important; }
      .card { background: #2A2A2A !important; }
      .text { color: #F2F2F2 !important; }
      .muted { color: #A8A8AD !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#F5F5F5">
  <div style="display:none;max-height:0;overflow:hidden">{% block preview %}{% endblock %}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding:32px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;text-align:left">
          <tr>
            <td class="text" style="padding:0 4px 16px;color:#2A2A2A;font-size:24px;font-weight:800;letter-spacing:-0.5px">Lowtag<span style="color:#FF9500">.</span></td>
          </tr>
          <tr>
            <td class="card text" style="padding:32px 28px;border-radius:20px;background:#FFFFFF;color:#2A2A2A;font-size:16px;line-height:24px">
              <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{% block heading %}{% endblock %}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td class="muted" style="padding:16px 4px 0;color:#666666;font-size:13px;line-height:18px">{% block footer %}{% endblock %}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
