{# Styles are inline, because many mail apps drop style sheets. #}
<!doctype html>
<html lang="{{ content.language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.title }}</title>
  </head>
  <body style="margin: 0; background: #f3f5ef; color: #12291f">
    <div style="max-width: 480px; margin: 0 auto; padding: 32px 16px; font: 16px/1.5 system-ui, Arial, sans-serif; overflow-wrap: anywhere">
      <p style="margin: 0 8px 16px; font-size: 20px; font-weight: 700">Cartera</p>
      <div style="padding: 28px 24px; border-radius: 24px; background: #ffffff">
        <h1 style="margin: 0 0 12px; font-size: 26px; font-weight: 600; line-height: 1.2">{{ content.title }}</h1>
        <p style="margin: 0; color: #566359">{{ content.introduction }}</p>
        {% if content.code %}
        <p style="margin: 24px 0 0; padding: 20px 8px; border-radius: 20px; background: #12291f; color: #f3f5ef; font-size: 28px; font-weight: 600; letter-spacing: 3px; text-align: center; user-select: all">{{ content.code }}</p>
        {% endif %}
        {% if content.link %}
        <a href="{{ content.link.url }}" style="display: block; margin-top: 12px; padding: 16px; border-radius: 28px; background: #c5ee5b; color: #12291f; font-weight: 700; text-align: center; text-decoration: none">{{ content.link.label }}</a>
        {% endif %}
        {% for item_list in content.item_lists %}
        <h2 style="margin: 24px 0 8px; font-size: 18px">{{ item_list.heading }}</h2>
        {% for item in item_list.items %}
        <p style="margin: 0; padding: 10px 0; border-top: 1px solid #e7ebe1">
          <span style="font-weight: 600">{{ item.title }}</span><br />
          <span style="color: #566359; font-size: 14px">{{ item.detail }}</span>
        </p>
        {% endfor %}
        {% if item_list.footer %}
        <p style="margin: 4px 0 0; color: #566359; font-size: 14px">{{ item_list.footer }}</p>
        {% endif %}
        {% endfor %}
      </div>
      <p style="margin: 16px 8px 0; color: #566359; font-size: 14px">{{ content.footer }}</p>
    </div>
  </body>
</html>
